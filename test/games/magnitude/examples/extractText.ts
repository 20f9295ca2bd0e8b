/** Everything that a player reads or hears, with ordinary spaces for no-break ones. */
export function extractText({ prompt, table, answer, unit, explanation, steps, mistake, figure }) {
  const text = {
    prompt,
    table,
    choices: answer.choices,
    answer: answer.value,
    unit,
    explanation,
    steps,
    mistake,
    figureDescription: figure.description,
  };
  return JSON.parse(JSON.stringify(text).replaceAll('\u00a0', ' '));
}
