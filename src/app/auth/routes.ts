import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { CodeRequest } from "@/lib/auth/mailedCodes";

/** These parameters hold a password and a token: never persist or log this navigator's state. */
export type AuthParamList = {
  SignIn: undefined;
  SignUp: { email: string; hasInvite: boolean };
  ForgotPassword: { email: string };
  Code: { codeRequest: CodeRequest; challengeId: string; isPasswordReset: boolean };
  NewPassword: { token: string };

  Name: undefined;
  Welcome: { hasInvite: boolean };
  CreateBusiness: undefined;
  JoinBusiness: undefined;

  DeleteAccount: undefined;
  Privacy: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<
  AuthParamList,
  Name
>;

export function useAuthNavigation(): NativeStackNavigationProp<AuthParamList> {
  return useNavigation();
}
