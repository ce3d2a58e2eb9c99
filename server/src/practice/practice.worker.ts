import { planQuestions, type Plan, type PlanTask } from '@whiteboard/sources';
import { unpackSource } from '../sources/packing';

export type PackedPlanTask = PlanTask & { passages: Uint8Array };

export default ({ passages, ...task }: PackedPlanTask): Plan => planQuestions(unpackSource(passages), task);
