import { createURL } from 'expo-linking';

export function createLinkingOptions() {
  return {
    // createURL gives the prefix of Expo Go and of the browser preview.
    prefixes: ['sunporch://', createURL('/')],
    config: {
      initialRouteName: 'SignIn',
      screens: { SignUp: 'join/:inviteToken?' },
    },
  };
}
