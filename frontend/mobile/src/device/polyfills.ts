import { setOffsetLookup } from '@siltline/domain/dates';
import { getRandomValues } from 'expo-crypto';
import { getBundledOffsetMinutes } from './time-zones';

// uuid calls `crypto.getRandomValues`, which Hermes lacks.
Object.assign(globalThis, { crypto: { getRandomValues } });

setOffsetLookup(getBundledOffsetMinutes);
