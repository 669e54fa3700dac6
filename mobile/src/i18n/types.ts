export type Language = 'en' | 'ko';

/** The English strings' keys, less the singular forms that Korean lacks. */
export type Korean<English> = {
  [
    Key in keyof English as Key extends `${string}_one` ? never : Key
  ]: English[Key] extends string ? string : Korean<English[Key]>;
};
