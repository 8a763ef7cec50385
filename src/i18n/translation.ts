/** The shape of an English namespace with any text, which its translations must match. */
export type Translation<Namespace> = {
  [Key in keyof Namespace]: Namespace[Key] extends string ? string : Translation<Namespace[Key]>;
};
