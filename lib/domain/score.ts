export const SCORE_WEIGHTS = { cvss: 40, epss: 30, kev: 20, environment: 10 } as const;

export type ScoreInput = {
  cvss: number | null;
  epss: number | null;
  kev: boolean;
  inEnvironment: boolean;
};
export type ScoreParts = Record<keyof typeof SCORE_WEIGHTS, number>;

/** Points are added as whole billionths, so that a true half is never seen as 0.4999…. */
const UNIT = 1e9;

function partsInUnits({ cvss, epss, kev, inEnvironment }: ScoreInput): ScoreParts {
  return {
    cvss: SCORE_WEIGHTS.cvss * Math.round(((cvss ?? 0) * UNIT) / 10),
    epss: SCORE_WEIGHTS.epss * Math.round((epss ?? 0) * UNIT),
    kev: kev ? SCORE_WEIGHTS.kev * UNIT : 0,
    environment: inEnvironment ? SCORE_WEIGHTS.environment * UNIT : 0,
  };
}

/** The points that each part adds, before rounding. */
export function scoreParts(input: ScoreInput): ScoreParts {
  const { cvss, epss, kev, environment } = partsInUnits(input);
  return { cvss: cvss / UNIT, epss: epss / UNIT, kev: kev / UNIT, environment: environment / UNIT };
}

/** 40·cvss/10 + 30·epss + 20·kev + 10·inEnvironment, rounded once, halves up. */
export function compositeScore(input: ScoreInput): number {
  const { cvss, epss, kev, environment } = partsInUnits(input);
  return Math.floor((cvss + epss + kev + environment + UNIT / 2) / UNIT);
}
