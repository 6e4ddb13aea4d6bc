/** @jsxImportSource react */
// Uses styles, not class names: NativeWind's wrappers would slow every answer.
import { createResponseChange, describeMissingEvidence } from '@siltline/domain/checklists';
import type { Question, ResponseChange } from '@siltline/domain/checklists';
import { joinDetails } from '@siltline/domain/text';
import { memo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AppText, Badge, CARD_SHADOW, Notice, TextInput } from '../../../components';
import { usePalette } from '../../../theme/use-palette';
import { AnswerInput } from './AnswerInput';
import { ItemAction } from './ItemAction';
import { useTypedText } from './use-typed-text';

/** What `Checklist` passes to the component of each item. */
export interface ChecklistItemProps {
  question: Question;
  /** Whether the inspector has just jumped to this item. */
  isTarget: boolean;
  /** Marks a missing answer, photo or note as an error. */
  showsErrors: boolean;
  onChange: (changes: ResponseChange[]) => void;
}

interface ItemCardProps extends ChecklistItemProps {
  saveError?: string;
  isCameraBusy?: boolean;
  onTakePhoto: () => void;
  /** Shown above the answer. */
  history?: ReactNode;
  /** Shown below the note. */
  children?: ReactNode;
}

function describeMissingInput(question: Question): string | null {
  if (!question.isAnswered) return 'Answer this item.';
  const missingEvidence = describeMissingEvidence(question);
  return missingEvidence ? `A Fail here needs ${missingEvidence}.` : null;
}

const ItemHeading = memo(function ItemHeading({
  item,
  bmp,
}: Pick<Question, 'item' | 'bmp'>): ReactElement {
  const subtitle = joinDetails(bmp?.name, item.regulationReference);
  return (
    <View style={styles.heading}>
      <AppText variant="heading">{item.text}</AppText>
      {Boolean(item.critical || subtitle) && (
        <View style={styles.subtitle}>
          {item.critical && <Badge label="Critical" tone="warning" />}
          <AppText variant="detail" color="secondary" className="flex-1">
            {subtitle}
          </AppText>
        </View>
      )}
    </View>
  );
});

export function ItemCard(props: ItemCardProps): ReactElement {
  const { question, isTarget, showsErrors, saveError, onChange } = props;
  const { item, bmp, response, responseKey, answer } = question;
  const palette = usePalette();
  const [note, setNote] = useTypedText(`note/${responseKey}`, response?.note ?? '');
  const [wasNoteOpened, setWasNoteOpened] = useState(note !== '');
  const [isGuidanceOpen, setIsGuidanceOpen] = useState(false);
  const toggleGuidance = useLatestCallback(() => setIsGuidanceOpen(!isGuidanceOpen));
  const openNote = useLatestCallback(() => setWasNoteOpened(true));
  const takePhoto = useLatestCallback(props.onTakePhoto);

  const isNoteOpen = wasNoteOpened || (answer === 'fail' && Boolean(item.requiresNoteOnFail));
  const missingInput = describeMissingInput(question);
  const error = saveError ?? (showsErrors ? missingInput : null);
  const message = error ?? (question.isAnswered ? missingInput : null);
  const defaultBorderColor = isTarget && !question.isAnswered ? palette.primary : palette.card;
  const borderColor = error ? palette.danger : defaultBorderColor;

  function changeNote(text: string): void {
    setWasNoteOpened(true);
    setNote(text);
    onChange([createResponseChange(question, { note: text })]);
  }

  return (
    <View
      testID={`item ${responseKey}`}
      style={[styles.card, { backgroundColor: palette.card, borderColor }]}
    >
      <ItemHeading item={item} bmp={bmp} />
      {props.history}
      <AnswerInput question={question} onChange={(change) => onChange([change])} />
      {message !== null && <Notice tone={error ? 'error' : 'warning'} message={message} />}
      {isNoteOpen && (
        <TextInput
          label="Note"
          multiline
          autoFocus={wasNoteOpened && note === ''}
          value={note}
          onChange={changeNote}
        />
      )}
      {props.children}
      <View style={styles.actions}>
        {Boolean(item.guidance) && (
          <ItemAction
            label="Guidance"
            icon={isGuidanceOpen ? 'chevron-up-outline' : 'help-circle-outline'}
            itemText={item.text}
            onPress={toggleGuidance}
          />
        )}
        {!isNoteOpen && (
          <ItemAction label="Note" icon="create-outline" itemText={item.text} onPress={openNote} />
        )}
        <ItemAction
          label="Photo"
          icon="camera-outline"
          itemText={item.text}
          disabled={props.isCameraBusy}
          onPress={takePhoto}
        />
      </View>
      {isGuidanceOpen && <AppText className="-mt-2 pb-3">{item.guidance}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CARD_SHADOW,
    gap: 12,
    borderRadius: 16,
    borderWidth: 2,
    padding: 16,
    paddingBottom: 4,
  },
  heading: { gap: 6 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8, marginTop: -8 },
});
