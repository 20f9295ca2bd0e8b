export interface BaseFigure {
  /** The one sentence that a screen reader speaks instead of the drawing. */
  description: string;
}
