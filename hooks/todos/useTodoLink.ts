import { useTranslation } from 'react-i18next';
import type { Todo } from '@shopbell/shared/api/todos';
import { useOpenFix } from '../diagnosis/useOpenFix';
import { useOpenTarget } from './useOpenTarget';

/** The way to the screen on which a to-do is carried out, if it has one. */
export function useTodoLink() {
  const { t } = useTranslation();
  const openFix = useOpenFix();
  const openTarget = useOpenTarget();
  return ({ finding, target }: Todo) =>
    finding
      ? { label: t(`diagnosis.checks.${finding.check}.action`), onPress: () => openFix(finding) }
      : target && { label: t(`todos.targets.${target}`), onPress: () => openTarget(target) };
}
