import { zodResolver } from '@hookform/resolvers/zod';
import { identity, isEqual, mapValues, pickBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useWorkspace } from '@/context/session';
import { sighting } from '@/domain/records/fields';
import { asConflict, type Change } from '@/domain/sync/changes';
import { useTask } from './use-task';

// A position that filled itself in is not worth a draft: the next visit would open at the old spot.
const isFix = (value: unknown) => typeof sighting.safeParse(value).data?.accuracy === 'number';

/** The fields that were typed in, and what each held before. */
type Draft = FieldValues & { typedOver?: FieldValues };

interface DraftForm<Input, Output> {
  /** Names the form and the ids it concerns, such as `note/<clientId>`. */
  key: string;
  schema: z.ZodType<Output, Input>;
  initial: NoInfer<Input>;
  /**
   * The draft is dropped once this resolves. If it throws, the form keeps its text and `error` says why.
   * Pass an edit through `checked`: it makes a conflict of a draft whose fields have since changed elsewhere.
   * `overtaken` names those fields.
   */
  save(values: Output, checked: (edit: Change) => Change, overtaken: string[]): Promise<unknown>;
}

/** A validated form whose text survives leaving the screen and restarting the app. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>({
  key,
  schema,
  initial,
  save,
}: DraftForm<Input, Output>) {
  const { drafts } = useWorkspace();
  const [opened] = useState(() => ({ initial, draft: drafts.get<Draft>(key) }));
  const { typedOver: _, ...kept }: Draft = opened.draft ?? {};
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...opened.initial, ...kept } as DefaultValues<Input>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          // Only what was typed is kept, so an old draft cannot undo a newer change to another field.
          const typed = pickBy(values, (value, name) => !isEqual(value, opened.initial[name]));
          const before: FieldValues = { ...opened.initial, ...drafts.get<Draft>(key)?.typedOver };
          const typedOver = mapValues(typed as FieldValues, (_value, name) => before[name]);
          if (Object.values(typed).every(isFix)) drafts.remove(key);
          else drafts.set(key, { ...typed, typedOver });
        },
      }),
    [form, drafts, key, opened],
  );

  const { run, busy, error } = useTask(
    async () => {
      let saved = false;
      await form.handleSubmit(async (values) => {
        const typedOver = Object.entries(drafts.get<Draft>(key)?.typedOver ?? {});
        const overtaken = typedOver.flatMap(([name, value]) => (isEqual(value, opened.initial[name]) ? [] : name));
        await save(values, overtaken.length > 0 ? asConflict : identity, overtaken);
        saved = true;
      })();
      if (saved) drafts.remove(key);
    },
    { inline: true },
  );

  return {
    form,
    control: form.control,
    submit: () => run(),
    busy,
    error,
    /** The form opened with text from an earlier visit. */
    restored: opened.draft !== undefined,
    discard() {
      form.reset(opened.initial);
      drafts.remove(key);
    },
  };
}
