/** The keys of an English resource, without the singular forms that Korean, Japanese and Chinese lack. */
export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one`
    ? never
    : Key]: English[Key] extends string ? string : Translation<English[Key]>;
};
