import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useWatch,
} from "react-hook-form";
import type { GenericSchema } from "valibot";

interface Options {
  /** Updates the untouched fields when `defaultValues` change, as after a save in another tab. */
  followsDefaults?: boolean;
}

/** Creates a form whose `schema` validates the typed `Input` and converts it to `Output`. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  defaultValues: NoInfer<Input>,
  { followsDefaults }: Options = {},
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
    values: followsDefaults ? defaultValues : undefined,
    resetOptions: { keepDirtyValues: true },
  });
}

/** Subscribes to every field. `useSchemaForm` requires complete defaults, so none is missing. */
export function useFormValues<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
): Input {
  return useWatch({ control }) as Input;
}
