import { useDispatch } from 'react-redux';
import { sessionUpdated } from '../redux/sessionSlice';
import { useFormSubmit } from './useFormSubmit';
import { useToast } from './useToast';

/** Submits `form` to an accountApi mutation and applies its response to the session. */
export function useAccountFormSubmit(form, triggerMutation, successMessage, onSaved) {
  const dispatch = useDispatch();
  const showToast = useToast();

  return useFormSubmit(form, async (values) => {
    dispatch(sessionUpdated(await triggerMutation(values).unwrap()));
    showToast({ message: successMessage });
    onSaved();
  });
}
