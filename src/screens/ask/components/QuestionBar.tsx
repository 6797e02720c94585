/** The input bar: a spoken or typed question, and Stop while it is answered. */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { parseQuestion } from '../../../chat/ask-service';
import { stripCitationMarkers } from '../../../chat/citation-markers';
import type { Message } from '../../../chat/types';
import { BusyIndicator } from '../../../components/BusyIndicator';
import { confirmAction } from '../../../components/dialogs/choice-dialogs';
import { IconButton } from '../../../components/IconButton';
import { PrivateTextInput } from '../../../components/PrivateTextInput';
import { runUserAction } from '../../../components/toast-store';
import { useServices } from '../../../hooks/useServices';
import { getText } from '../../../i18n/text';

interface QuestionBarProps {
  onAsk(question: string): Promise<Message | null>;
}

export function QuestionBar({ onAsk }: QuestionBarProps): React.JSX.Element {
  const navigation = useNavigation();
  const { ask, dictation, readAloud } = useServices();
  const [draft, setDraft] = useState('');
  const isAnswering = useStore(ask.state, state => state.phase !== 'idle');
  const dictationPhase = useStore(dictation.state, state => state.phase);
  const hasDraft = draft.trim() !== '';

  useEffect(() => () => dictation.cancelDictation(), [dictation]);

  usePreventRemove(hasDraft, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: getText('ask.discard.title'),
      message: draft,
      confirmLabel: getText('action.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  async function handleSend(): Promise<void> {
    if (hasDraft && !isAnswering) {
      // A refused question stays in the field.
      const { text } = parseQuestion(draft);
      setDraft('');
      await onAsk(text);
    }
  }

  async function handleDictate(): Promise<void> {
    const question = await dictation.dictateText();
    const answer = question === null ? null : await onAsk(question);
    if (answer && navigation.isFocused()) {
      await readAloud.toggleReadAloud({
        id: answer.id,
        text: stripCitationMarkers(answer.text),
        language: answer.language,
      });
    }
  }

  function renderTrailingButton(): React.JSX.Element {
    if (dictationPhase !== 'idle') {
      return (
        <IconButton
          icon="close"
          label={getText('action.cancel')}
          onPress={() => dictation.cancelDictation()}
        />
      );
    }
    return isAnswering ? (
      <IconButton
        icon="stop"
        fill="red"
        label={getText('action.stop')}
        onPress={() => ask.stopAnswer()}
      />
    ) : (
      <IconButton
        icon="send"
        fill="blue"
        label={getText('ask.send')}
        disabled={!hasDraft}
        onPress={handleSend}
      />
    );
  }

  return (
    <View className="flex-row items-center gap-2 border-t border-control px-3 py-2.5">
      {dictationPhase === 'listening' ? (
        <IconButton
          icon="check"
          fill="red"
          label={getText('dictation.finish')}
          onPress={() => dictation.finishListening()}
        />
      ) : (
        <IconButton
          icon="microphone"
          label={getText('dictation.start')}
          disabled={isAnswering || dictationPhase !== 'idle'}
          onPress={handleDictate}
        />
      )}
      {dictationPhase === 'idle' ? (
        <PrivateTextInput
          aria-label={getText('ask.placeholder')}
          placeholder={getText('ask.placeholder')}
          enterKeyHint="send"
          maxFontSizeMultiplier={1.3}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={() => runUserAction(handleSend)}
          className="flex-1 rounded-3xl bg-card px-4"
        />
      ) : (
        <View className="min-h-12 flex-1 justify-center rounded-3xl bg-card px-4">
          <BusyIndicator label={getText(`dictation.${dictationPhase}`)} />
        </View>
      )}
      {renderTrailingButton()}
    </View>
  );
}
