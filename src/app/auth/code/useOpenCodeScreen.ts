import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import { useFormatters } from "@/contexts/useFormatters";
import { type CodeRequest, requestCode } from "@/lib/auth/mailedCodes";

import type { AuthParamList } from "../routes";
import { useAuthApiClient } from "../useAuthApiClient";

/** Returns a function that has a code mailed and then opens the screen that asks for it. */
export function useOpenCodeScreen({ isPasswordReset = false } = {}): (
  values: CodeRequest,
) => Promise<void> {
  const navigation = useNavigation<NativeStackNavigationProp<AuthParamList>>();
  const apiClient = useAuthApiClient();
  const { language } = useFormatters();

  return async (values) => {
    const codeRequest = { ...values, language };
    const challengeId = await requestCode(apiClient, codeRequest);
    navigation.navigate("Code", { codeRequest, challengeId, isPasswordReset });
  };
}
