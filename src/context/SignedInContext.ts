import { createContext } from 'react';
import type { User } from '../../core/contract';

export const SignedInContext = createContext<User | null>(null);
