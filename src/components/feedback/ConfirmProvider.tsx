import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useRequiredContext } from '../../utils/useRequiredContext';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDismissable?: boolean;
}

type RequestConfirmation = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens a dialog and resolves with true if the user confirms. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({
  onConfirm,
  children,
}: PropsWithChildren<{ onConfirm(): void }>): ReactNode {
  const [request, setRequest] = useState<
    (Question & { resolve(isConfirmed: boolean): void }) | null
  >(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    question => new Promise(resolve => setRequest({ ...question, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    if (isConfirmed) {
      onConfirm();
    }
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          cancelLabel={request.cancelLabel}
          isDismissable={request.isDismissable}
          onCancel={() => closeDialog(false)}
          action={<Button label={request.confirmLabel} onPress={() => closeDialog(true)} />}
        >
          <Text color="secondaryText">{request.body}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
