import { createURL } from 'expo-linking';

// The only deep link.
const INVITE_PATH = 'join/:inviteToken';

const SIGNED_IN_CONFIG = { initialRouteName: 'Tabs', screens: { Invite: INVITE_PATH } };
const SIGNED_OUT_CONFIG = { initialRouteName: 'SignIn', screens: { SignUp: `${INVITE_PATH}?` } };

export function buildLinkingOptions(isSignedIn) {
  return {
    // createURL gives the prefix that Expo Go uses.
    prefixes: ['sunporch://', createURL('/')],
    config: isSignedIn ? SIGNED_IN_CONFIG : SIGNED_OUT_CONFIG,
  };
}
