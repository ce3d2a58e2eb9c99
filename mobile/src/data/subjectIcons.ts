import type { Subject } from '@whiteboard/contract';
import type { LucideIcon } from 'lucide-react-native';
import Atom from 'lucide-react-native/icons/atom';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Cog from 'lucide-react-native/icons/cog';
import Shapes from 'lucide-react-native/icons/shapes';
import Sigma from 'lucide-react-native/icons/sigma';

export const SUBJECT_ICONS: Record<Subject, LucideIcon> = {
  maths: Sigma,
  physics: Atom,
  engineering: Cog,
  coding: CodeXml,
  other: Shapes,
};
