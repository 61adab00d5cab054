import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { SheetModal, type SheetProps } from './SheetModal';

type SetSheet = (id: string, props: SheetProps | null) => void;

interface SheetEntry {
  id: string;
  props: SheetProps;
}

interface SheetState {
  /** In the order of opening. The last one is visible. */
  openSheets: SheetEntry[];
  /** The sheet that closed last, kept for its exit animation. */
  closingSheet?: SheetEntry;
}

const SetSheetContext = createContext<SetSheet | null>(null);

export function useSetSheet(): SetSheet {
  const setSheet = use(SetSheetContext);
  if (!setSheet) throw new Error('SetSheetContext is missing; render inside <SheetProvider>');
  return setSheet;
}

function applySheet({ openSheets }: SheetState, id: string, props: SheetProps | null): SheetState {
  const currentSheet = openSheets.find((sheet) => sheet.id === id);
  if (!props) {
    return {
      openSheets: openSheets.filter((sheet) => sheet !== currentSheet),
      closingSheet: currentSheet,
    };
  }
  if (!currentSheet) return { openSheets: [...openSheets, { id, props }] };
  return {
    openSheets: openSheets.map((sheet) => (sheet === currentSheet ? { id, props } : sheet)),
  };
}

/** Shows every sheet in one Modal, because iOS can drop a Modal that replaces another in one commit. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [{ openSheets, closingSheet }, setState] = useState<SheetState>({ openSheets: [] });
  const setSheet = useCallback<SetSheet>(
    (id, props) => setState((state) => applySheet(state, id, props)),
    [],
  );
  const removeClosingSheet = useCallback(
    () => setState((state) => ({ openSheets: state.openSheets })),
    [],
  );
  const sheet = openSheets.at(-1) ?? closingSheet;

  return (
    <SetSheetContext value={setSheet}>
      {children}
      {sheet && (
        <SheetModal
          {...sheet.props}
          sheetId={sheet.id}
          isOpen={openSheets.length > 0}
          onExited={removeClosingSheet}
        />
      )}
    </SetSheetContext>
  );
}
