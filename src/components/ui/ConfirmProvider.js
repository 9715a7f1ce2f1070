import { useCallback, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ConfirmContext } from '../../hooks/useConfirm';
import { commonStyles } from '../../styles/common';
import { ConfirmDialog } from './ConfirmDialog';

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback((dialogProps) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ dialogProps, resolve }));
  }, []);

  // A request that another one replaces counts as cancelled.
  useEffect(() => () => request?.resolve(false), [request]);

  function resolveRequest(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <View aria-hidden={request !== null} collapsable={false} style={commonStyles.fill}>
        {children}
      </View>
      {request && (
        <ConfirmDialog
          {...request.dialogProps}
          onConfirm={() => resolveRequest(true)}
          onCancel={() => resolveRequest(false)}
        />
      )}
    </ConfirmContext>
  );
}
