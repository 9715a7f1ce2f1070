import { createURL } from 'expo-linking';
import { useMemo } from 'react';
import { useToast } from '../hooks/useToast';

const INVITE_PATH = 'join';
const LINK_CONFIG = {
  initialRouteName: 'SignIn',
  screens: { SignUp: `${INVITE_PATH}/:inviteToken?` },
};

/** The only deep link is an invite, whose screen exists only while signed out. */
export function useLinkingOptions(isSignedIn) {
  const showToast = useToast();

  return useMemo(() => {
    function shouldOpenUrl(url) {
      if (isSignedIn && url.includes(`/${INVITE_PATH}/`)) {
        showToast({
          tone: 'neutral',
          message: 'You’re already on a team. To accept this invite, leave it or sign out first.',
        });
      }
      return !isSignedIn;
    }

    // createURL gives the prefix that Expo Go uses.
    return {
      prefixes: ['sunporch://', createURL('/')],
      config: LINK_CONFIG,
      filter: shouldOpenUrl,
    };
  }, [isSignedIn, showToast]);
}
