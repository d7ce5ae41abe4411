import { useTranslation } from 'react-i18next';
import { isBlank } from '@shopbell/shared/text';
import { Scroll } from '../../components/layout/Scroll';
import { useChatHistory } from '../../hooks/consultation/useConversation';
import { useQuestion } from '../../hooks/consultation/useQuestion';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { UnsavedGuard } from '../common/UnsavedGuard';
import { ChatThread } from './ChatThread';
import { ClearChatButton } from './ClearChatButton';
import { QuestionBar } from './QuestionBar';
import { Starters } from './Starters';

export function ConsultationScreen() {
  const { t } = useTranslation();
  const history = useChatHistory();
  const question = useQuestion();
  const hasTurns = Boolean(history.data?.length) && history.error?.status !== 403;
  return (
    <Screen
      title={t('more.rows.Consultation')}
      actions={hasTurns && <ClearChatButton />}
      footer={<QuestionBar question={question} />}
    >
      {hasTurns || question.arriving ? (
        <ChatThread history={history} arriving={question.arriving} />
      ) : (
        <Scroll>
          <Loaded query={history}>{() => <Starters onPick={question.put} />}</Loaded>
        </Scroll>
      )}
      <UnsavedGuard when={!isBlank(question.text)} />
    </Screen>
  );
}
