// The bundler writes both values in, because functions are listed before their environment is loaded.
export const REGION = process.env.ROOFWARD_REGION ?? 'us-central1';
export const DEPLOYED_ENVIRONMENTS = process.env.ROOFWARD_ENVIRONMENTS?.split(',') ?? [];
