import type { components } from './api.gen';

export type Schemas = components['schemas'];
