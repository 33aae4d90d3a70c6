import { createContext } from 'react';
import type { ViewInstance } from 'react-native';

/** The views of the fields that currently show an error. Null outside a `FormScreen`. */
export const InvalidFieldsContext = createContext<Set<ViewInstance> | null>(null);
