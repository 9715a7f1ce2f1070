import { useState } from 'react';
import { SendButton } from '../../components/SendButton';
import { TextField } from '../../components/ui/TextField';
import { MAX_SHORT_TEXT_LENGTH } from '../../lib/validation';
import { commonStyles } from '../../styles/common';

const PLACEHOLDERS = {
  name: 'Try “It’s Grace Lind”',
  address: 'Try “5 Ocotillo Place”',
  slot: 'Try “Anything after five?”',
};

export function CallerComposer({ step, disabled, isSending, onSend }) {
  const [text, setText] = useState('');
  const canSend = !disabled && text.trim() !== '';

  function sendText() {
    if (canSend) {
      onSend(text.trim());
      setText('');
    }
  }

  return (
    <>
      <TextField
        label="Your answer"
        placeholder={PLACEHOLDERS[step] ?? 'Your answer'}
        isLabelHidden
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="send"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={sendText}
        style={commonStyles.fill}
      />
      <SendButton disabled={!canSend} isSending={isSending} onPress={sendText} />
    </>
  );
}
