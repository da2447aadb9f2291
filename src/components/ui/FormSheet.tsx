import type { ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useSubmit } from "@/hooks/useSubmit";

import { Button } from "./Button";
import { LeaveGuard } from "./LeaveGuard";
import { Sheet, type SheetProps } from "./Sheet";

interface Props<Input extends FieldValues, Output> extends Omit<SheetProps, "footer"> {
  form: UseFormReturn<Input, unknown, Output>;
  /** `onSave` and `onDelete` resolve to whether they succeeded, which closes the sheet. */
  onSave: (values: Output) => Promise<boolean>;
  onDelete?: () => Promise<boolean>;
}

/** A sheet with Save and an optional Delete. It asks before it discards changes. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  onSave,
  onDelete,
  onClose,
  children,
  ...sheetProps
}: Props<Input, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useDiscardConfirmation();

  async function closeIf(condition: Promise<boolean>): Promise<boolean> {
    const shouldClose = await condition;
    if (shouldClose) onClose();
    return shouldClose;
  }

  const submitForm = useSubmit(form, (values) => closeIf(onSave(values)));

  return (
    <Sheet
      {...sheetProps}
      onClose={isDirty ? () => closeIf(confirmDiscard()) : onClose}
      footer={<Button variant="primary" label="Save" onPress={submitForm} />}
    >
      {children}
      {onDelete && (
        <Button
          variant="plainDanger"
          icon="trash-2"
          label="Delete"
          onPress={() => closeIf(onDelete())}
        />
      )}
      <LeaveGuard hasChanges={isDirty} />
    </Sheet>
  );
}
