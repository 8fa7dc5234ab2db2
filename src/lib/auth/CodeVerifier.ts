import { type ApiClient, readBody } from "@/lib/api/apiClient";
import { ignoreErrorCode } from "@/lib/api/ignoreErrorCode";
import type { Schemas } from "@/lib/api/types";

type Verification =
  | { status: "verified"; token: string }
  /** "consumed": the server refused a code that an earlier, unanswered request may have used. */
  | { status: "invalid" | "consumed" };

/** Exchanges a single-use code for a token, and remembers enough for a failed step to be retried. */
export class CodeVerifier {
  private token: string | null = null;
  private unansweredCode: string | null = null;

  constructor(private readonly apiClient: ApiClient) {}

  async verifyCode(body: Schemas["CodeSignInRequest"]): Promise<Verification> {
    if (this.token !== null) return { status: "verified", token: this.token };

    const isRetry = this.unansweredCode === body.code;
    this.unansweredCode = body.code;
    const response = await ignoreErrorCode(
      "invalid_code",
      readBody(this.apiClient.POST("/auth/verify-code", { body })),
    );
    this.unansweredCode = null;
    if (response === null) return { status: isRetry ? "consumed" : "invalid" };

    this.token = response.token;
    return { status: "verified", token: this.token };
  }
}
