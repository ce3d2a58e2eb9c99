const words = (list: string): ReadonlySet<string> => new Set(list.trim().split(/\s+/));
const pairs = (list: string): [string, string][] =>
  list
    .trim()
    .split(/\s+/)
    .map((pair) => [pair.slice(0, pair.indexOf('\\')), pair.slice(pair.indexOf('\\'))]);

export const GREEK_LETTERS: ReadonlyMap<string, string> = new Map(
  pairs(String.raw`
    α\alpha β\beta γ\gamma δ\delta ε\varepsilon ϵ\epsilon ζ\zeta η\eta θ\theta κ\kappa λ\lambda μ\mu ν\nu
    ξ\xi π\pi ρ\rho σ\sigma τ\tau φ\phi ϕ\varphi χ\chi ψ\psi ω\omega Γ\Gamma Δ\Delta Θ\Theta Λ\Lambda
    Π\Pi Σ\Sigma Φ\Phi Ψ\Psi Ω\Omega ∞\infty ∂\partial ∇\nabla ℏ\hbar ℓ\ell`),
);

/** Operators and relations, the longer spellings first. */
export const SIGNS: readonly [typed: string, latex: string][] = [
  ...pairs(String.raw`
    <=>\Leftrightarrow ==>\Rightarrow +/-\pm -/+\mp ...\ldots =/=\ne <=\le >=\ge =<\le !=\ne ~=\approx
    ~~\approx =>\Rightarrow ->\to +-\pm ~\approx ≤\le ≥\ge ⩽\le ⩾\ge ≠\ne ≈\approx ≃\approx ≡\equiv ±\pm
    ∓\mp ×\times ✕\times ÷\div ·\cdot ⋅\cdot ∙\cdot •\cdot →\to ⇒\Rightarrow ⇔\Leftrightarrow ∴\therefore
    ∝\propto ∈\in ∉\notin ∪\cup ∩\cap ⊂\subset ⊆\subseteq ∫\int ∑\sum ∏\prod ∠\angle ⊥\perp ∥\parallel
    …\ldots ∘\circ ⟨\langle ⟩\rangle ‖\| ∅\emptyset ℝ\mathbb{R} ℕ\mathbb{N} ℤ\mathbb{Z} ℚ\mathbb{Q} ℂ\mathbb{C} #\# &\& $\$`),
  ['==', '='],
];

export const FUNCTIONS = words(`
  arcsin arccos arctan sinh cosh tanh coth sin cos tan sec csc cot log ln exp det arg gcd lim min max`);

/** Other spellings of the commands that are typed as words. */
export const SPELLINGS: ReadonlyMap<string, string> = new Map(
  pairs(String.raw`
    asin\arcsin acos\arccos atan\arctan cosec\csc infinity\infty inf\infty oo\infty int\int Pi\pi PI\pi`),
);

export const NAMED_LETTERS = words(`
  alpha beta gamma delta epsilon theta lambda mu pi rho sigma tau phi psi omega Delta Sigma Omega`);

/** Words that would otherwise be read as a product of letters. "at" is left out for v = u + at. */
export const SHORT_WORDS = words(`
  or and so if is of to in on no as be it we the let for but not all any are has was get use its per now
  can how why who you one two six ten add put set see try out way say did ans sum via mod than
  sub ref row red men old new top net day age gal yes nor too both`);

/** Words that hold a function's name or a Greek letter's. */
export const FALSE_FRIENDS = words('using sine cost logs tank sing sink secs expr pie pin pit pig spin api');

export const SUBSCRIPT_WORDS = words('in eq av th');

export const TWO_ARGUMENT_COMMANDS = words('frac dfrac tfrac cfrac binom');
export const ONE_ARGUMENT_COMMANDS = words('vec hat bar dot ddot tilde overline underline boxed cancel');
/** Their argument is not maths to be read again. */
export const VERBATIM_COMMANDS = words(`
  text textrm textbf textit mbox mathrm mathbf mathit mathbb mathcal operatorname`);
