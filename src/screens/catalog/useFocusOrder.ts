import {useEffect, useMemo, useRef} from 'react';
import {Keyboard, type TextInput} from 'react-native';

export interface FocusOrder {
  registerInput: (id: string, input: TextInput | null) => void;
  /** Focuses the next row that has an input, or closes the keyboard after the last. */
  focusNextInput: (id: string) => void;
}

/** The result is stable across changes of `rows`, so it does not re-render memoized rows. */
export function useFocusOrder(rows: {id: string}[] | undefined): FocusOrder {
  const latestRows = useRef(rows);
  useEffect(() => {
    latestRows.current = rows;
  }, [rows]);

  return useMemo(() => {
    const inputsById = new Map<string, TextInput | null>();
    return {
      registerInput: (id, input) => {
        inputsById.set(id, input);
      },
      focusNextInput: id => {
        const rowIds = latestRows.current?.map(row => row.id) ?? [];
        const laterIds = rowIds.slice(rowIds.indexOf(id) + 1);
        const nextInput = laterIds.map(laterId => inputsById.get(laterId)).find(Boolean);
        if (nextInput) {
          nextInput.focus();
        } else {
          Keyboard.dismiss();
        }
      },
    };
  }, []);
}
