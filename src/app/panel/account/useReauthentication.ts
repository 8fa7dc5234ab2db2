import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useCredentials } from "@/contexts/auth";
import { type RequestState, useRequest } from "@/contexts/useRequest";
import type { ApiClient } from "@/lib/api/apiClient";
import { getRequestFailure } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { requestCode } from "@/lib/auth/mailedCodes";
import { currentPasswordSchema, mailedCodeSchema } from "@/lib/auth/schemas";

const SCHEMAS_BY_METHOD = {
  password: z.object({ secret: currentPasswordSchema }),
  code: z.object({ secret: mailedCodeSchema }),
};

export interface Reauthentication {
  /** Null for an account without a password, until a code has been mailed. */
  method: "password" | "code" | null;
  /** `secret` is the current password or the mailed code, according to `method`. */
  control: Control<{ secret: string }, unknown>;
  challengeId: string | null;
  codeRequest: RequestState;
  switchToPassword: () => void;
  /**
   * Calls `action` with the password, or with null once the code is verified. A missing or wrong
   * secret is shown at its field; any other failure rejects.
   */
  runWithProof: (action: (password: string | null) => Promise<void>) => Promise<void>;
}

/** The proof of identity that a password change or an account deletion needs. */
export function useReauthentication(apiClient: ApiClient): Reauthentication {
  const { t } = useTranslation();
  const { email, hasPassword } = useCredentials().user;
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const verifiedCode = useRef<string | null>(null);
  const method = challengeId === null ? "password" : "code";
  const form = useForm({
    resolver: zodResolver(SCHEMAS_BY_METHOD[method]),
    defaultValues: { secret: "" },
  });

  function switchChallenge(newChallengeId: string | null): void {
    setChallengeId(newChallengeId);
    form.reset();
  }

  const codeRequest = useRequest(async () => {
    switchChallenge(await requestCode(apiClient, { email }));
  });

  async function verifyCode(body: Schemas["CodeVerification"]): Promise<void> {
    // A code is single-use, so a retry of the request that follows it must not send it again.
    if (body.code === verifiedCode.current) return;
    await apiClient.POST("/me/reauthenticate", { body });
    verifiedCode.current = body.code;
  }

  return {
    method: method === "password" && !hasPassword ? null : method,
    control: form.control,
    challengeId,
    codeRequest,
    switchToPassword: () => switchChallenge(null),

    runWithProof: (action) =>
      form.handleSubmit(async ({ secret }) => {
        try {
          if (challengeId !== null) await verifyCode({ challengeId, code: secret });
          await action(challengeId === null ? secret : null);
        } catch (error) {
          if (!isProofRefused(error)) throw error;
          form.setError("secret", { message: t(`account.reauthentication.refused.${method}`) });
        }
      })(),
  };
}

function isProofRefused(error: unknown): boolean {
  const { code, fieldErrors } = getRequestFailure(error);
  const hasWrongSecret = Object.values(fieldErrors ?? {}).some((field) => field.code === "invalid");
  return hasWrongSecret || code === "reauthentication_required";
}
