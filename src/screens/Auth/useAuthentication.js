import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useResetPasswordMutation, useSignInMutation, useSignUpMutation } from '../../api/authApi';
import { startSession } from '../../redux/sessionThunks';

/**
 * Each returned function takes a request body. It starts the session, or opens the screen that
 * must come first, and rejects if the server refuses the request.
 */
export function useAuthentication() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [signIn] = useSignInMutation();
  const [signUp] = useSignUpMutation();
  const [resetPassword] = useResetPasswordMutation();

  async function requestSession(triggerMutation, body) {
    const { data: session, error } = await triggerMutation(body);
    if (error?.code === 'no_team') {
      navigation.navigate('SignUp', { credentials: body });
    } else if (error) {
      throw error;
    } else if (session.passwordRevoked) {
      navigation.replace('NewPassword', { session });
    } else {
      await dispatch(startSession(session));
    }
  }

  return {
    signIn: (body) => requestSession(signIn, body),
    signUp: (body) => requestSession(signUp, body),
    resetPassword: (body) => requestSession(resetPassword, body),
  };
}
