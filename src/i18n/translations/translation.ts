/** The keys of an English area with any text as values, so a missing key fails the type check. */
export type Translation<English> = {
  readonly [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
