import type { Generated } from 'kysely';
import type { KeyedSection, SectionOutline, TestSettings } from '../../../core/contract';
import type { Json } from '../database/columns';

export interface AuthoringTables {
  tests: {
    id: Generated<string>;
    institutionId: string;
    version: Generated<number>;
    published: Generated<boolean>;
    title: string;
    kind: TestSettings['kind'];
    windowStart: Date;
    windowEnd: Date;
    durationMin: number;
    cameraRequired: boolean;
    faceCheckRequired: boolean;
    proctorRequired: boolean;
    proctorCodeHash: Buffer | null;
    sections: Json<KeyedSection[]>;
    outline: Json<SectionOutline[]>;
  };
}
