import { useMutation } from '@tanstack/react-query';
import { Banner, Button, DecisionRow, IconButton, motion, Sheet } from '@xomnho/design';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage, NetworkError } from '../api';
import { DeleteDialog } from './DeleteDialog';
import { DiscardDialog } from './DiscardDialog';

export interface FormDeletion {
  /** The title and message of the dialog that asks for confirmation. */
  title: string;
  message: string;
  onDelete: () => Promise<unknown>;
}

interface FormSheetProps<Values extends FieldValues> {
  /** A field named like a field of the request shows the server's error for it. */
  form: UseFormReturn<Values>;
  title: string;
  submitLabel?: string;
  /** The sheet closes when this resolves. A rejection is shown, and the input is kept. */
  onSubmit: (values: Values) => unknown;
  /** Adds the delete button. */
  deletion?: FormDeletion;
  /** False hides the sheet while another screen is open, and keeps the input. */
  visible?: boolean;
  onClose: () => void;
  /** For a form that stores a draft: the close button, the scrim and Back call it without asking. */
  onDismiss?: () => void;
  children: ReactNode;
}

function setServerErrors<Values extends FieldValues>(form: UseFormReturn<Values>, error: Error) {
  if (!(error instanceof ApiError)) return;
  for (const [name, messages] of Object.entries(error.body.fields ?? {})) {
    if (name in form.getValues()) {
      form.setError(name as Path<Values>, { message: messages.join(' ') });
    }
  }
}

/** Open for as long as it is mounted, so that each opening starts from the form's default values. */
export function FormSheet<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  onSubmit,
  deletion,
  visible = true,
  onClose,
  onDismiss,
  children,
}: FormSheetProps<Values>) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [openDialog, setOpenDialog] = useState<'delete' | 'discard' | null>(null);
  const [isExiting, setIsExiting] = useState(false);
  // The callback unmounts the sheet. A timer calls it even if the sheet is hidden or unmounted.
  const exitSheet = (onExited: () => void) => {
    setOpenDialog(null);
    setIsExiting(true);
    setTimeout(onExited, motion.duration.base);
  };
  const closeSheet = () => exitSheet(onClose);
  const write = useMutation({
    mutationFn: async (runWrite: () => unknown) => await runWrite(),
    onSuccess: closeSheet,
    onError: error => setServerErrors(form, error),
  });
  const { reset: resetWrite } = write;
  // The other screen can remove the cause of the error, as an upgrade does.
  useEffect(() => (visible ? undefined : resetWrite()), [resetWrite, visible]);
  const isBusy = isSubmitting || write.isPending;
  const submitForm = form.handleSubmit(values => {
    if (!isExiting) write.mutate(() => onSubmit(values));
  });
  const closeDialog = () => setOpenDialog(null);
  const requestClose = () => {
    if (isBusy || isExiting) return;
    if (isDirty) setOpenDialog('discard');
    else closeSheet();
  };

  return (
    <Sheet
      visible={visible && !isExiting}
      title={title}
      closeLabel={t('common.close')}
      onClose={onDismiss && !isBusy ? () => exitSheet(onDismiss) : requestClose}
      headerActions={
        deletion && (
          <IconButton
            icon={Trash}
            variant="danger"
            label={t('common.delete')}
            disabled={isBusy}
            onPress={() => setOpenDialog('delete')}
          />
        )
      }
      footer={
        <>
          {write.error && (
            <Banner
              tone="danger"
              icon={CircleAlert}
              message={
                write.error instanceof NetworkError
                  ? t('common.connectionRequired')
                  : getErrorMessage(write.error, t)
              }
            />
          )}
          <DecisionRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={requestClose} />
            <Button
              icon={Check}
              label={submitLabel ?? t('common.save')}
              loading={isBusy}
              onPress={() => void submitForm()}
            />
          </DecisionRow>
        </>
      }
    >
      {children}
      <DiscardDialog
        visible={openDialog === 'discard'}
        onDiscard={closeSheet}
        onKeepEditing={closeDialog}
      />
      {deletion && (
        <DeleteDialog
          visible={openDialog === 'delete'}
          title={deletion.title}
          message={deletion.message}
          onCancel={closeDialog}
          onDelete={() => {
            closeDialog();
            write.mutate(deletion.onDelete);
          }}
        />
      )}
    </Sheet>
  );
}
