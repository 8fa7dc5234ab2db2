import { useFormatters } from "@/contexts/useFormatters";
import { type CodeRequest, requestCode } from "@/lib/auth/mailedCodes";

import { useAuthNavigation } from "../routes";
import { useAuthApiClient } from "../useAuthApiClient";

/** Returns a function that has a code mailed and then opens the screen that asks for it. */
export function useOpenCodeScreen({ isPasswordReset = false } = {}): (
  values: CodeRequest,
) => Promise<void> {
  const navigation = useAuthNavigation();
  const apiClient = useAuthApiClient();
  const { language } = useFormatters();

  return async (values) => {
    const codeRequest = { ...values, language };
    const challengeId = await requestCode(apiClient, codeRequest);
    navigation.navigate("Code", { codeRequest, challengeId, isPasswordReset });
  };
}
