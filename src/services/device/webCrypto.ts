import { getRandomValues, subtle } from 'react-native-quick-crypto';
import type { WebCrypto } from '../../../core/envelope';

export const webCrypto: WebCrypto = { getRandomValues, subtle };
