/** What the browser preview imports. The Book column and the last row show what an import leaves out. */
export const SAMPLE_WAGER_FILE = {
    name: 'sample-wagers.csv',
    text: `Date,Game,Pick,Odds,Stake,Note,Book
2026-06-12,SEA @ WSH,NRFI,-115,10,,Corner book
2026-06-12,NYY @ TOR,NRFI,-120,10,,Corner book
2026-06-12,COL @ ATH,YRFI,105,10,Took it early,Corner book
2026-06-13,MIA @ PIT,YRFI,-110,10,,Corner book
2026-06-13,HOU @ KC,NRFI,-135,15,,Corner book
2026-06-14,SD @ BAL,YRFI,110,10,,Corner book
2026-06-14,STL @ MIN,NRFI,-125,10,,Corner book
2026-06-14,TEX @ BOS,YRFI,100,10,,Corner book
2026-06-15,COL @ CHC,NRFI,-115,10,,Corner book
2026-06-16,MIA @ PHI,NRFI,-120,15,Took it early,Corner book
2026-06-16,CLE @ MIL,YRFI,105,10,,Corner book
2026-06-16,PIT @ ATH,NRFI,-110,10,,Corner book
2026-06-17,CWS @ NYY,NRFI,-135,10,,Corner book
2026-06-18,TOR @ BOS,YRFI,110,10,,Corner book
2026-06-18,STL @ KC,YRFI,-125,15,,Corner book
2026-06-18,SF @ ATL,YRFI,100,10,,Corner book
2026-06-19,WSH @ TB,NRFI,-115,10,Took it early,Corner book
2026-06-19,PIT @ COL,NRFI,-120,10,,Corner book
2026-06-19,CIN @ NYY,Yankees ML,-160,10,,Corner book
`,
};
