import { createContext, useContext, useState } from 'react';

/** The text of each input as it was typed, by input key. */
export const TypedTextsContext = createContext<Map<string, string> | null>(null);

/** Like `useState`, but text that could not be saved is still there after its row was recycled. */
export function useTypedText(
  inputKey: string,
  savedText: string,
): [text: string, setText: (text: string) => void] {
  const typedTexts = useContext(TypedTextsContext);
  const [text, setText] = useState(typedTexts?.get(inputKey) ?? savedText);
  return [
    text,
    (newText) => {
      typedTexts?.set(inputKey, newText);
      setText(newText);
    },
  ];
}
