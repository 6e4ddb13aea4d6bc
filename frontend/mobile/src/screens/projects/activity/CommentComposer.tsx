import { useState } from 'react';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Button, showErrorToast } from '../../../components';
import { useAccount } from '../../../sync';
import { usePalette } from '../../../theme/use-palette';

/** Keeps unposted text as a draft on the phone, so leaving the screen loses nothing. */
export function CommentComposer({ projectId }: { projectId: string }): ReactElement {
  const account = useAccount();
  const palette = usePalette();
  const draftName = `comment-${projectId}`;
  const [text, setText] = useState(() => account.getDraft<string>(draftName) ?? '');
  const [isPosting, setIsPosting] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    const write = newText ? account.saveDraft(draftName, newText) : account.deleteDraft(draftName);
    write.catch(showErrorToast);
  }

  async function postComment(): Promise<void> {
    setIsPosting(true);
    await account
      .createRecord('comments', { projectId, text })
      .then(() => changeText(''), showErrorToast);
    setIsPosting(false);
  }

  return (
    <View className="flex-row items-end gap-2">
      <TextInput
        multiline
        accessibilityLabel="Write a comment"
        placeholder="Write a comment"
        placeholderTextColor={palette.secondaryText}
        value={text}
        onChangeText={changeText}
        className="max-h-32 min-h-12 flex-1 rounded-xl border border-neutral-border bg-input px-4 py-3 text-[16px] text-foreground"
      />
      <Button label="Post" disabled={isPosting || text.trim() === ''} onPress={postComment} />
    </View>
  );
}
