import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSendTextMutation } from '../../api/messagesApi';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { normalizeQuotes } from '../../lib/messageTemplates';

// An unchanged draft keeps its id, so sending it again after a lost response sends one text.
function createDraft(text = '') {
  return { id: randomUUID(), text };
}

export function useTextDraft(leadId) {
  const runAction = useAction();
  const [requestSend, { isLoading: isSending }] = useSendTextMutation();
  const [{ id, text }, setDraft] = useState(createDraft);
  const body = normalizeQuotes(text.trim());
  useDiscardGuard(body !== '');

  function changeText(newText) {
    setDraft(createDraft(newText));
  }

  function appendText(suffix) {
    changeText(body ? `${body} ${suffix}` : suffix);
  }

  async function sendText() {
    if (await runAction(() => requestSend({ leadId, id, body }).unwrap())) {
      setDraft((draft) => (draft.id === id ? createDraft() : draft));
    }
  }

  return { text, canSend: body !== '' && !isSending, isSending, changeText, appendText, sendText };
}
