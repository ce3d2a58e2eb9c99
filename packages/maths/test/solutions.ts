// Model-written and model-labelled right solutions, in the notation of chains.ts.

export const SOLUTIONS = String.raw`
  Make r the subject of V = (1/3)πr^2 h :: 3V = πr^2 h ;; r^2 = 3V/(πh) ;; r = √(3V/(πh))
  Rearrange 1/f = 1/u + 1/v to give v :: 1/v = 1/f - 1/u ;; 1/v = (u - f)/(uf) ;; v = uf/(u - f)
  Rationalise the denominator of 6/(3 - √5) :: 6(3 + √5)/((3 - √5)(3 + √5)) ;; = (18 + 6√5)/4 ;; = (9 + 3√5)/2
  Write √75 + √12 in the form k√3 :: 5√3 + 2√3 ;; = 7√3
  Express (2 + √3)^2 in the form a + b√3, where a and b are integers :: 4 + 4√3 + 3 ;; = 7 + 4√3
  Simplify (27x^6)^(2/3) :: 27^(2/3) = 9 ;; (x^6)^(2/3) = x^4 ;; so 9x^4
  Express 2x^2 + 12x + 7 in the form a(x + p)^2 + q :: 2(x^2 + 6x) + 7 ;; = 2(x + 3)^2 - 18 + 7 ;; = 2(x + 3)^2 - 11
  Divide x^3 - 2x^2 - 5x + 6 by x - 3 :: x^3 - 2x^2 - 5x + 6 = (x - 3)(x^2 + x - 2) ;; quotient is x^2 + x - 2
  The roots of 2x^2 - 6x + 1 = 0 are α and β. Find α^2 + β^2. :: α + β = 3, αβ = 1/2 ;; α^2 + β^2 = (α + β)^2 - 2αβ ;; = 9 - 1 = 8
  Split (5x + 1)/((x - 1)(x + 2)) into partial fractions :: 5x + 1 = A(x + 2) + B(x - 1) ;; x = 1: 6 = 3A so A = 2 ;; x = -2: -9 = -3B so B = 3 ;; 2/(x - 1) + 3/(x + 2)
  Factor completely: 3x^3 - 12x :: 3x(x^2 - 4) ;; 3x(x - 2)(x + 2)
  Solve by completing the square: x^2 + 6x - 2 = 0 :: (x + 3)^2 = 11 ;; x = -3 ± √11
  y is inversely proportional to x^2, and y = 5 when x = 2. Find y when x = 4. :: y = k/x^2 ;; k = 20 ;; y = 20/16 = 1.25
  Find the vertex of y = x^2 - 6x + 1 :: y = (x - 3)^2 - 8 ;; vertex (3, -8)
  When p(x) = x^3 + ax^2 + bx - 6 is divided by (x - 1) the remainder is -4, and (x - 2) is a factor. Find a and b. :: p(1) = 1 + a + b - 6 = -4 ;; a + b = 1 ;; p(2) = 8 + 4a + 2b - 6 = 0 ;; 2a + b = -1 ;; a = -2, b = 3
  For what values of k does x^2 + kx + 4 = 0 have no real roots? :: k^2 - 16 < 0 ;; -4 < k < 4
  Find the value of k for which y = 2x + k is tangent to y = x^2 :: x^2 - 2x - k = 0 ;; 4 + 4k = 0 ;; k = -1
  If f(x) = 2x - 1 and g(x) = x^2, solve fg(x) = 17 :: 2x^2 - 1 = 17 ;; x = ±3
  Evaluate 2a^2 - 3b when a = -3 and b = 4 :: 2(9) - 12 ;; = 6
  Work out 2 1/3 ÷ 1 3/4 :: 7/3 × 4/7 ;; = 4/3
  Write 0.000345 in standard form :: 3.45 × 10^-4
  Solve the system using Cramer's rule: 2x + 3y = 7, x - y = 1 :: D = -2 - 3 = -5 ;; Dx = -7 - 3 = -10 ;; Dy = 2 - 7 = -5 ;; x = 2, y = 1
  Use Gaussian elimination: x + y + z = 6, 2x - y + z = 3, x + 2y - z = 2 :: R2 - 2R1: -3y - z = -9 ;; R3 - R1: y - 2z = -4 ;; -7z = -21 ;; z = 3, y = 2, x = 1
  Solve x + y = 7, xy = 12 :: x(7 - x) = 12 ;; x = 3 or x = 4 ;; (3, 4) and (4, 3)
  For what k does the system 2x + ky = 4, x + 3y = 5 have no solution? :: 6 - k = 0 ;; k = 6
  Solve (x + 1)/(x - 2) ≥ 3 and give the answer in interval notation :: (x + 1 - 3x + 6)/(x - 2) ≥ 0 ;; (7 - 2x)/(x - 2) ≥ 0 ;; (2, 7/2]
  List the integers n that satisfy -3 < 2n - 1 ≤ 5 :: -1 < n ≤ 3 ;; n = 0, 1, 2, 3
  Solve log_2(x - 1) < 3 :: 0 < x - 1 < 8 ;; 1 < x < 9
  Solve |x - 1| < |x + 3| :: x^2 - 2x + 1 < x^2 + 6x + 9 ;; -8 < 8x ;; x > -1
  Write 2 log 3 + log 4 - log 6 as a single logarithm :: log 9 + log 4 - log 6 ;; = log(36/6) ;; = log 6
  Evaluate log_8 32 without a calculator :: log_8 32 = log_2 32/log_2 8 ;; = 5/3
  Solve e^(2x) - 5e^x + 6 = 0, giving exact answers :: (e^x - 2)(e^x - 3) = 0 ;; x = ln 2 or x = ln 3
  A population is modelled by P = 500e^(0.04t). After how many years will it double? :: e^(0.04t) = 2 ;; t = ln 2/0.04 ;; t = 17.3 years
  Solve the simultaneous equations log x + log y = 3, log x - log y = 1 :: 2 log x = 4 ;; x = 100 ;; y = 10
  Express 3 sin x + 4 cos x in the form R sin(x + α), with α in degrees :: R = √(9 + 16) = 5 ;; tan α = 4/3 ;; α = 53.1° ;; 5 sin(x + 53.1°)
  Find the general solution of 2 cos x = 1 :: cos x = 1/2 ;; x = ±π/3 + 2nπ, n ∈ ℤ
  Given tan θ = -3/4 and 90° < θ < 180°, find sin θ and cos θ :: hyp = 5 ;; sin θ = 3/5 ;; cos θ = -4/5
  Find the exact value of sin(7π/6) :: sin(7π/6) = -sin(π/6) ;; = -1/2
  State the amplitude and period of y = 3 sin(2x) :: amplitude = 3 ;; period = 2π/2 = π
  Prove that tan x + cot x = sec x csc x :: tan x + cot x = sin x/cos x + cos x/sin x ;; = (sin^2 x + cos^2 x)/(sin x cos x) ;; = 1/(sin x cos x) ;; = sec x csc x
  In triangle ABC, AB = 7 cm, BC = 9 cm and AC = 5 cm. Find angle BAC. :: cos A = (49 + 25 - 81)/(2 × 7 × 5) ;; cos A = -0.1 ;; A = 95.7°
  A triangle has sides 5, 7 and 8. Find its largest angle. :: cos C = (25 + 49 - 64)/70 = 1/7 ;; C = 81.8°
  Evaluate cos(arcsin(3/5)) :: let θ = arcsin(3/5) ;; cos θ = 4/5
  Find dy/dx when x = t^2 + 1, y = t^3 - 3t, at t = 2 :: dx/dt = 2t, dy/dt = 3t^2 - 3 ;; dy/dx = (3t^2 - 3)/(2t) ;; at t = 2, dy/dx = 9/4
  Use the quotient rule to differentiate (2x + 1)/(x - 3) :: u = 2x + 1, v = x - 3 ;; u' = 2, v' = 1 ;; dy/dx = (2(x - 3) - (2x + 1))/(x - 3)^2 ;; = -7/(x - 3)^2
  Find the equation of the normal to y = x^2 at the point (1, 1) :: dy/dx = 2x = 2 ;; gradient of normal = -1/2 ;; y - 1 = -(1/2)(x - 1) ;; x + 2y = 3
  Find and classify the stationary points of y = x^3 - 3x :: y' = 3x^2 - 3 = 0 ;; x = ±1 ;; y'' = 6x ;; (1, -2) is a minimum ;; (-1, 2) is a maximum
  Find the absolute maximum of f(x) = x^3 - 3x on [0, 3] :: f'(x) = 3x^2 - 3 = 0 so x = 1 ;; f(0) = 0, f(1) = -2, f(3) = 18 ;; maximum is 18
  Find f''(1) if f(x) = x^4 - 2x :: f'(x) = 4x^3 - 2 ;; f''(x) = 12x^2 ;; f''(1) = 12
  On what interval is f(x) = x^3 - 12x decreasing? :: f'(x) = 3x^2 - 12 < 0 ;; x^2 < 4 ;; -2 < x < 2
  Find ∂z/∂x for z = x^2 y + sin(xy) :: ∂z/∂x = 2xy + y cos(xy)
  A particle has displacement s = t^3 - 6t^2 + 9t. When is it at rest? :: v = 3t^2 - 12t + 9 ;; 3(t - 1)(t - 3) = 0 ;; t = 1 or t = 3
  d/dx (ln(x^2 + 1)) :: = 2x/(x^2 + 1)
  Find the tangent to x^2 + xy + y^2 = 7 at (1, 2) :: 2x + y + x y' + 2y y' = 0 ;; 4 + 5y' = 0 ;; y' = -4/5 ;; y - 2 = -(4/5)(x - 1)
  Find the area enclosed by y = x^2 and y = 2x :: x^2 = 2x so x = 0, 2 ;; A = ∫_0^2 (2x - x^2) dx ;; = [x^2 - x^3/3]_0^2 ;; = 4/3
  The region under y = √x from x = 0 to x = 4 is rotated about the x-axis. Find the volume. :: V = π∫_0^4 x dx ;; = π[x^2/2]_0^4 ;; = 8π
  Evaluate ∫_1^∞ 1/x^3 dx :: = lim_(b->∞) [-1/(2x^2)]_1^b ;; = 0 + 1/2 ;; = 1/2
  A curve has gradient dy/dx = 6x - 2 and passes through (1, 5). Find its equation. :: y = 3x^2 - 2x + c ;; 5 = 3 - 2 + c ;; c = 4 ;; y = 3x^2 - 2x + 4
  Given f'(x) = 4x^3 and f(1) = 3, find f(x) :: f(x) = x^4 + C ;; 1 + C = 3 ;; f(x) = x^4 + 2
  Find ∫ 1/√(4 - x^2) dx using x = 2 sin θ :: dx = 2 cos θ dθ ;; ∫ 2 cos θ/(2 cos θ) dθ ;; = θ + C ;; = arcsin(x/2) + C
  Find ∫ ln x dx :: u = ln x, dv = dx ;; du = dx/x, v = x ;; = x ln x - ∫ 1 dx ;; = x ln x - x + C
  Find d/dx ∫_0^(x^2) sin t dt :: = sin(x^2) × 2x
  Find the arc length of y = (2/3)x^(3/2) from x = 0 to x = 3 :: y' = x^(1/2) ;; L = ∫_0^3 √(1 + x) dx ;; = 14/3
  A body has velocity v = 3t^2 - 2t m/s. Find its displacement from t = 1 to t = 3. :: s = ∫_1^3 (3t^2 - 2t) dt ;; = [t^3 - t^2]_1^3 ;; = 18 m
  Evaluate ∫_0^1 ∫_0^2 xy dy dx :: = ∫_0^1 2x dx ;; = 1
  Use L'Hôpital's rule to find lim_(x->0) (e^x - 1 - x)/x^2 :: = lim_(x->0) (e^x - 1)/(2x) ;; = lim_(x->0) e^x/2 ;; = 1/2
  Find lim x->∞ (√(x^2 + 4x) - x) :: = lim x->∞ 4x/(√(x^2 + 4x) + x) ;; = 4/2 = 2
  An arithmetic series has first term 5 and common difference 3. Find the sum of the first 20 terms. :: S20 = 20/2 (2(5) + 19(3)) ;; = 10 × 67 ;; = 670
  Find the sum 3 + 7 + 11 + ... + 99 :: n = (99 - 3)/4 + 1 = 25 ;; S = 25(3 + 99)/2 ;; = 1275
  Find the nth term of 5, 8, 11, 14, ... :: d = 3 ;; u_n = 3n + 2
  Find the first four terms of (1 + 2x)^6 in ascending powers of x :: 1 + 6(2x) + 15(2x)^2 + 20(2x)^3 ;; = 1 + 12x + 60x^2 + 160x^3
  Expand (2 - x)^4 using the binomial theorem :: 16 - 4(8)x + 6(4)x^2 - 4(2)x^3 + x^4 ;; = 16 - 32x + 24x^2 - 8x^3 + x^4
  Find the interval of convergence of Σ_(n=1)^∞ x^n/(n 2^n) :: |x|/2 < 1 ;; -2 ≤ x < 2
  Find k so that f(x) = kx + 1 for x < 2, x^2 for x ≥ 2 is continuous :: 2k + 1 = 4 ;; k = 3/2
  Solve dy/dx + 2y/x = 4x, y(1) = 3 :: IF = x^2 ;; d/dx(x^2 y) = 4x^3 ;; x^2 y = x^4 + C ;; C = 2 ;; y = x^2 + 2/x^2
  Solve y'' - 6y' + 9y = 0 :: m^2 - 6m + 9 = 0 ;; m = 3 (repeated) ;; y = (A + Bx)e^(3x)
  Solve y'' + y' - 2y = 4x :: y_c = C1 e^x + C2 e^(-2x) ;; y_p = ax + b ;; a - 2ax - 2b = 4x ;; a = -2, b = -1 ;; y = C1 e^x + C2 e^(-2x) - 2x - 1
  Solve dT/dt = -0.1(T - 20) with T(0) = 80, and find T when t = 10 :: T = 20 + Ae^(-0.1t) ;; A = 60 ;; T = 20 + 60e^(-1) = 42.1
  Verify that y = e^(2x) is a solution of y'' - 3y' + 2y = 0 :: y' = 2e^(2x), y'' = 4e^(2x) ;; 4e^(2x) - 6e^(2x) + 2e^(2x) = 0 ✓
  Solve y dy/dx = x given that y = 3 when x = 0 :: y^2/2 = x^2/2 + c ;; c = 9/2 ;; y^2 = x^2 + 9
  Use Laplace transforms to solve y' + 2y = 0, y(0) = 3 :: sY - 3 + 2Y = 0 ;; Y = 3/(s + 2) ;; y = 3e^(-2t)
  Find the Laplace transform of 3t + e^(2t) :: 3/s^2 + 1/(s - 2)
  A = [[1, 2], [3, 4]] and B = [[0, 1], [5, -2]]. Find AB. :: AB = [[0 + 10, 1 - 4], [0 + 20, 3 - 8]] ;; = [[10, -3], [20, -5]]
  Find the inverse of [[3, 1], [5, 2]] :: det = 6 - 5 = 1 ;; inverse = [[2, -1], [-5, 3]]
  A = [[2, 1], [0, 3]]. Compute A^2 - 3A + 2I. :: A^2 = [[4, 5], [0, 9]] ;; A^2 - 3A + 2I = [[0, 2], [0, 2]]
  Find a unit vector in the direction of 3i - 4j :: |v| = 5 ;; (3i - 4j)/5 = 0.6i - 0.8j
  Find t so that (2, t, 1) is perpendicular to (3, -1, 4) :: 6 - t + 4 = 0 ;; t = 10
  Find the projection of a = (3, 4) onto b = (1, 0) :: a·b = 3 ;; proj = (3, 0)
  Find the area of the triangle with vertices A(1, 0, 0), B(0, 2, 0), C(0, 0, 3) :: AB = (-1, 2, 0), AC = (-1, 0, 3) ;; AB × AC = (6, 3, 2) ;; area = 7/2
  Find the equation of the plane through (1, 2, 3) with normal (2, -1, 4) :: 2x - y + 4z = d ;; d = 2 - 2 + 12 = 12 ;; 2x - y + 4z = 12
  Solve z^2 - 4z + 13 = 0 :: z = (4 ± √(16 - 52))/2 ;; z = 2 ± 3i
  Given z = 3 + 2i, find z z* :: (3 + 2i)(3 - 2i) ;; = 13
  Solve (1 + i)z = 3 - i :: z = (3 - i)/(1 + i) ;; = (3 - i)(1 - i)/2 ;; = 1 - 2i
  Write 1 - √3 i in exponential form :: r = 2 ;; θ = -π/3 ;; z = 2e^(-iπ/3)
  Solve z^3 = 8i, giving answers in polar form :: r = 2 ;; θ = π/6, 5π/6, 3π/2 ;; z = 2e^(iπ/6), 2e^(5iπ/6), 2e^(3iπ/2)
  Solve z + 2z* = 6 - 3i :: let z = a + bi ;; 3a - bi = 6 - 3i ;; a = 2, b = 3 ;; z = 2 + 3i
  Find the distance between (1, 2) and (4, 6) :: d = √(9 + 16) ;; = 5
  Find the perpendicular bisector of A(1, 2) and B(5, 6) :: midpoint = (3, 4) ;; m = 1 so perpendicular gradient is -1 ;; y = -x + 7
  Find the equation of the circle with centre (2, -1) and radius 3 :: (x - 2)^2 + (y + 1)^2 = 9
  Find the x-intercepts of y = x^2 - x - 6 :: (x - 3)(x + 2) = 0 ;; x = 3, x = -2
  Where does y = x^2 - 4x + 3 cross the y-axis? :: y = 3
  Find the range of f(x) = x^2 - 4x + 7 :: f(x) = (x - 2)^2 + 3 ;; f(x) ≥ 3
  Find the gradient and y-intercept of 3x + 2y = 8 :: y = -3x/2 + 4 ;; gradient = -3/2, intercept = 4
  X ~ N(50, 4^2). Find P(X < 56). :: z = (56 - 50)/4 = 1.5 ;; P(X < 56) = 0.9332
  X ~ B(10, 0.3). Find P(X = 2). :: P(X = 2) = 10C2 × 0.3^2 × 0.7^8 ;; = 45 × 0.09 × 0.05765 ;; = 0.233
`;
