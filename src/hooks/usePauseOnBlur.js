import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { tagPaused, tagResumed } from '../redux/pausedTagsSlice';
import { resumeLiveQueries } from '../redux/sync/liveQueries';

/**
 * Defers refetches of the queries that provide `tag` until the screen is focused again. Unlike
 * `skip`, it keeps their results, so that the screen reappears with its data, offline too.
 */
export function usePauseOnBlur(tag) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    const unsubscribeFunctions = [
      navigation.addListener('blur', () => dispatch(tagPaused(tag))),
      navigation.addListener('focus', () => dispatch(resumeLiveQueries(tag))),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      dispatch(tagResumed(tag));
    };
  }, [dispatch, navigation, tag]);
}
