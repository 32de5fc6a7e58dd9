import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

export type FieldErrorRegistry = Set<RefObject<View | null>>;

/** The error messages that a scroll view currently holds, so that it can bring the first into view. */
export const FieldErrorRegistryContext = createContext<FieldErrorRegistry | null>(null);
