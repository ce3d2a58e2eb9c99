import type { PageRange, Question } from '@whiteboard/contract';
import type { SavedQuestion } from './asked';

export type Relation = 'similar' | 'next';
export type Unsaved = Omit<Question, 'id'>;

export type Goal = { count: number; pageRange?: PageRange } | { relation: Relation; parent: SavedQuestion };
