import { MAX_TAGS_PER_NOTE, type Tag } from '@inktally/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { cleanName, findByName, nameKey } from '@/notes/domain/names';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useNameForm, type NameForm } from './useNameForm';

interface TagPicker {
  form: NameForm;
  chosen: Tag[];
  /** The other tags, narrowed by what is typed. */
  offered: Tag[];
  add: (id: string) => void;
  remove: (id: string) => void;
}

export function useTagPicker(
  value: readonly string[],
  onChange: (tagIds: string[]) => void,
): TagPicker {
  const { t } = useTranslation();
  const { createTag } = useNotesStore();
  const tags = useNotesState((state) => state.tags);
  // `value` may trail behind a write, and two quick taps must both count.
  const [ids, setIds] = useState(value);

  function change(next: string[]): void {
    setIds(next);
    onChange(next);
  }
  function attach(id: string): void {
    if (ids.includes(id)) return;
    if (ids.length < MAX_TAGS_PER_NOTE) change([...ids, id]);
    else
      showSnackbar({
        message: t('labels.tags.tooMany', { max: MAX_TAGS_PER_NOTE }),
      });
  }
  const form = useNameForm('tags', async (typed) => {
    const known = findByName(tags, cleanName('tags', typed));
    attach((known ?? (await createTag(typed))).id);
  });

  const part = nameKey(cleanName('tags', form.typed));
  return {
    form,
    chosen: ids.flatMap((tagId) => tags.find(({ id }) => id === tagId) ?? []),
    offered: tags.filter(
      ({ id, name }) =>
        !ids.includes(id) &&
        // Decomposed, so that a Korean syllable still being typed matches too.
        (part === '' ||
          nameKey(name).normalize('NFD').includes(part.normalize('NFD'))),
    ),
    add: (id) => {
      attach(id);
      form.clear();
    },
    remove: (id) => change(ids.filter((other) => other !== id)),
  };
}
