import { i18n } from '@/i18n/i18n';
import { ask } from './ask';

/** Shows the dialog with nothing to answer. Resolves when it is closed. */
export async function tell(title: string, message: string): Promise<undefined> {
  const dismissLabel = i18n.t('common.close');
  await ask({ title, message, answers: [], dismissLabel });
}
