import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}
