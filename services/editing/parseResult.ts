/** `error` is the message to show beside the field. */
export type ParseResult<Value> =
  {value: Value; error?: undefined} | {value?: undefined; error: string};
