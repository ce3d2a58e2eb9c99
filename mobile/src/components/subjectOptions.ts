import { SUBJECTS, type Subject } from '@whiteboard/contract';
import type { LucideIcon } from 'lucide-react-native';
import { SUBJECT_ICONS } from '../data/subjectIcons';
import { i18n } from '../lib/i18n';

export function subjectOptions(): { value: Subject; label: string; icon: LucideIcon }[] {
  return SUBJECTS.map((value) => ({ value, label: i18n.t(`subjects.${value}`), icon: SUBJECT_ICONS[value] }));
}
