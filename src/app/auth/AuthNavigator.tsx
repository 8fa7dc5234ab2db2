import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { type ReactNode, useState } from "react";

import { PrivacyScreen } from "@/app/panel/account/PrivacyScreen";
import { renderScreenLayout } from "@/components/sheets/OverlayHost";
import { brand } from "@/constants/theme";
import { useAuth } from "@/contexts/auth";

import { CodeScreen } from "./code/CodeScreen";
import { CreateBusinessScreen } from "./onboarding/CreateBusinessScreen";
import { DeleteNonMemberAccountScreen } from "./onboarding/DeleteNonMemberAccountScreen";
import { JoinBusinessScreen } from "./onboarding/JoinBusinessScreen";
import { NameScreen } from "./onboarding/NameScreen";
import { WelcomeScreen } from "./onboarding/WelcomeScreen";
import { ForgotPasswordScreen } from "./passwordReset/ForgotPasswordScreen";
import { NewPasswordScreen } from "./passwordReset/NewPasswordScreen";
import type { AuthParamList } from "./routes";
import { SignInScreen } from "./signIn/SignInScreen";
import { SignUpScreen } from "./signUp/SignUpScreen";

const Stack = createNativeStackNavigator<AuthParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: brand.panelGradient[1] },
};

/** The screens of a user who is signed out, or signed in without a business. */
export function AuthNavigator(): ReactNode {
  const user = useAuth().credentials?.user;
  // Signing in removes the SignUp route, so its parameter is kept here for the Welcome screen.
  const [hasInvite, setHasInvite] = useState(false);

  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS}>
      {!user && (
        <>
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            listeners={{ focus: () => setHasInvite(false) }}
          />
          <Stack.Screen
            name="SignUp"
            component={SignUpScreen}
            listeners={({ route }) => ({ focus: () => setHasInvite(route.params.hasInvite) })}
          />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
          <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </>
      )}
      {user?.name === "" && <Stack.Screen name="Name" component={NameScreen} />}
      {user && user.name !== "" && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} initialParams={{ hasInvite }} />
          <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
          <Stack.Screen name="JoinBusiness" component={JoinBusinessScreen} />
        </>
      )}
      {user && <Stack.Screen name="DeleteAccount" component={DeleteNonMemberAccountScreen} />}
    </Stack.Navigator>
  );
}
