import type { ExportProfile } from '@sfr/contract';
import type { BatchKind } from '@sfr/domain';
import { listFormats } from '@sfr/exchange/portable';
import type { Translator } from '@sfr/messages';

import type { Choice } from '../../components';

import { profileWords } from './words';

export const formatChoices = (t: Translator, profile: ExportProfile, kind?: BatchKind): Choice[] =>
  listFormats(profile, kind).map(({ name, label, isOwn }) => ({
    value: name,
    label: isOwn ? t(profileWords.ownLayout, { name }) : t(label),
  }));
