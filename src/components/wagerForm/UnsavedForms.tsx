import { createContext, type PropsWithChildren, type ReactNode, useContext, useState } from 'react';
import type { FormValues } from './formValues';

const UnsavedFormsContext = createContext(new Map<string, FormValues>());

/** Android cannot stop a sheet from being swiped away to ask a question, so what was typed is kept for when it opens again. */
export function UnsavedFormsProvider({ children }: PropsWithChildren): ReactNode {
    const [forms] = useState(() => new Map<string, FormValues>());
    return <UnsavedFormsContext value={forms}>{children}</UnsavedFormsContext>;
}

export function useUnsavedForms(): Map<string, FormValues> {
    return useContext(UnsavedFormsContext);
}
