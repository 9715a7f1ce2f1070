import { EnterCodeScreen } from './EnterCodeScreen';
import { InviteScreen } from './InviteScreen';
import { NewPasswordScreen } from './NewPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const inviteRoute = { name: 'Invite', component: InviteScreen };

export const authRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen },
  { name: 'EnterCode', component: EnterCodeScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'NewPassword', component: NewPasswordScreen },
  inviteRoute,
];
