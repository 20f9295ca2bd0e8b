// A second implementation of the session rules. It reads only the condition and each question's
// data, and imports nothing from the engine.

const MAX_TIMER_DELAY_MS = 100;
const RESUME_DELAY_MS = 1000;

export class ReferenceModel {
  answers = [];
  durationMs = 0;
  pausedMs = 0;
  savedDurations = { durationMs: 0, pausedMs: 0 };
  isPaused = false;
  // While this is not null, the session is in progress but `isPaused` stays true.
  resumeDelayMs = null;
  isFinished = false;

  constructor(condition, getQuestion) {
    this.condition = condition;
    this.getQuestion = getQuestion;
    this.startQuestion(0);
  }

  startQuestion(startMs) {
    this.question = this.getQuestion();
    this.isAnswered = false;
    this.frames = this.question.stimuli.flatMap(({ frames, acceptsAnswer }) =>
      frames.map(({ durationMs }, index) => ({ durationMs, acceptsAnswer, isFirst: index === 0 })),
    );
    this.startFrame(startMs);
  }

  startFrame(startMs) {
    const [frame] = this.frames;
    this.deadlineMs = frame?.durationMs ? startMs + frame.durationMs : null;
    if (frame && !frame.isFirst) return;
    this.responseStartMs = this.durationMs;
  }

  endFrame(endMs) {
    this.frames.shift();
    if (this.frames.length > 0 || this.condition.gameId !== 'nback') {
      this.startFrame(endMs);
      return;
    }
    if (!this.isAnswered) this.recordAnswer(this.question.answer.value === 'No match');
    this.endQuestion(endMs);
  }

  endQuestion(endMs) {
    if (this.isFullSet()) this.isFinished = true;
    else this.startQuestion(endMs);
  }

  recordAnswer(isCorrect) {
    const responseMs = this.durationMs - this.responseStartMs;
    this.answers.push({ isCorrect, responseMs, expectedValue: this.question.answer.value });
    this.isAnswered = true;
    this.saveDurations();
  }

  saveDurations() {
    this.savedDurations = { durationMs: this.durationMs, pausedMs: this.pausedMs };
  }

  advanceClock(elapsedMs) {
    if (this.isResuming()) this.resumeDelayMs -= elapsedMs;
    if (this.isPaused) this.pausedMs += elapsedMs;
    else this.durationMs += elapsedMs;
  }

  handleAnswer(isCorrect) {
    if (this.isPaused || this.isAnswered) return;
    const [frame] = this.frames;
    if (!frame || frame.acceptsAnswer) this.recordAnswer(isCorrect);
  }

  handleReady() {
    const isWaiting = this.frames[0]?.durationMs === null;
    if (isWaiting && !this.isPaused) this.endFrame(this.durationMs);
  }

  handleNext() {
    const isFeedbackShown = this.isAnswered && this.frames.length === 0;
    if (isFeedbackShown && !this.isPaused) this.endQuestion(this.durationMs);
  }

  handleTimeout() {
    if (this.getRemainingMs() === null) return;
    if (this.isResuming()) {
      this.resumeDelayMs = null;
      this.isPaused = false;
      return;
    }
    const isStalled = this.durationMs > this.deadlineMs + MAX_TIMER_DELAY_MS;
    this.endFrame(isStalled ? this.durationMs : this.deadlineMs);
  }

  handlePause() {
    if (this.getStatus() !== 'paused') this.saveDurations();
    this.isPaused = true;
    this.resumeDelayMs = null;
  }

  isResuming() {
    return this.resumeDelayMs !== null;
  }

  handleResume() {
    if (this.getStatus() !== 'paused') return;
    if (this.deadlineMs === null) this.isPaused = false;
    else this.resumeDelayMs = RESUME_DELAY_MS;
  }

  handleEnd() {
    this.isFinished = true;
  }

  handleRelaunch() {
    Object.assign(this, this.savedDurations);
    this.isPaused = true;
    this.resumeDelayMs = null;
    this.endQuestion(this.durationMs);
  }

  getRemainingMs() {
    if (this.isResuming()) return this.resumeDelayMs;
    return this.isPaused || this.deadlineMs === null ? null : this.deadlineMs - this.durationMs;
  }

  listExpectedValues(isCorrect) {
    return this.answers
      .filter((answer) => answer.isCorrect === isCorrect)
      .map((answer) => answer.expectedValue);
  }

  isFullSet() {
    const { gameId, options } = this.condition;
    if (gameId === 'digitSpan') {
      const lengths = this.listExpectedValues(false).map((digits) => digits.length);
      return lengths.some((length) => lengths.filter((other) => other === length).length === 3);
    }
    return this.answers.length + (options.stepsBack ?? 0) === options.questionCount;
  }

  computeScore() {
    const correctValues = this.listExpectedValues(true);
    switch (this.condition.gameId) {
      case 'digitSpan':
        return Math.max(0, ...correctValues.map((digits) => digits.length));
      case 'nback': {
        const hits = correctValues.filter((value) => value === 'Match');
        const falseAlarms = this.listExpectedValues(false).filter((value) => value !== 'Match');
        return Math.max(0, hits.length - falseAlarms.length);
      }
      default:
        return correctValues.length;
    }
  }

  getStatus() {
    if (!this.isFinished) return this.isPaused && !this.isResuming() ? 'paused' : 'inProgress';
    return this.condition.options.questionCount && !this.isFullSet() ? 'abandoned' : 'completed';
  }

  buildExpectedRecord() {
    return {
      session: {
        status: this.getStatus(),
        answered: this.answers.length,
        correct: this.listExpectedValues(true).length,
        score: this.computeScore(),
        durationMs: this.durationMs,
        pausedMs: this.pausedMs,
      },
      items: this.answers.map(({ isCorrect, responseMs }, index) => ({
        index,
        isCorrect,
        responseMs,
      })),
    };
  }
}
