"""Fits one network to examples that TypeScript composed, and writes its weights. It computes no features.

Usage: fit.py JOB, where JOB is the JSON that train.ts passes. The networks mirror packages/handwriting/src/networks.
"""

import base64
import json
import sys

import numpy as np
import torch
from torch import nn
from torch.nn import functional as F

job = json.loads(sys.argv[1])
LABELS, ONE = job["labels"], job["one"]
torch.manual_seed(job["seed"])
torch.set_num_threads(1)
torch.set_flush_denormal(True)
dice = np.random.default_rng(job["seed"])


class Perceptron(nn.Module):
    def __init__(self, widths, dropout):
        super().__init__()
        self.layers = nn.ModuleList(nn.Linear(a, b) for a, b in zip(widths, widths[1:]))
        self.norms = nn.ModuleList(nn.BatchNorm1d(width) for width in widths[1:-1])
        self.dropout = dropout
        for norm in self.norms:
            nn.init.constant_(norm.bias, -0.5)  # Units that are mostly silent cost nothing to run.

    def forward(self, x):
        for layer, norm in zip(self.layers, self.norms):
            x = F.relu(norm(layer(x)))
        return self.layers[-1](F.dropout(x, self.dropout, self.training))

    def stored(self):
        folded = [nn.utils.fuse_linear_bn_eval(layer, norm) for layer, norm in zip(self.layers, self.norms)]
        return {f"layer.{at}": store(layer, at == 0) for at, layer in enumerate([*folded, self.layers[-1]])}


class Layout(nn.Module):
    HEADS = 4

    def __init__(self, width, depth, edge=24, link=48):
        super().__init__()
        each = lambda inputs, outputs: nn.ModuleList(nn.Linear(inputs, outputs) for _ in range(depth))
        self.shape = nn.Linear(LABELS + 1, width)
        self.place = nn.Linear(job["placeFeatures"], width)
        self.pair = nn.Linear(job["pairFeatures"], edge)
        self.lean = nn.Linear(edge, depth * self.HEADS)
        self.project = each(width, 3 * width)
        self.merge = each(width + self.HEADS * edge, width)
        self.widen = each(width, 2 * width)
        self.narrow = each(2 * width, width)
        self.label = nn.Linear(width, LABELS)
        self.facts = nn.Linear(width, 6)
        self.child = nn.Linear(width, link)
        self.parent = nn.Linear(width, link)
        self.between = nn.Linear(edge, link)
        self.link = nn.Linear(link, 4)
        nn.init.normal_(self.shape.weight, std=0.5)
        nn.init.zeros_(self.label.weight)

    def forward(self, shapes, places, pairs):
        lines, count, _ = shapes.shape
        normalise = lambda x: F.rms_norm(x, x.shape[-1:], eps=1e-6)
        x = self.shape(F.relu((shapes / 2).exp() - 0.03)) + self.place(places)
        edges = F.relu(self.pair(pairs))
        leanings = self.lean(edges).permute(0, 3, 1, 2).split(self.HEADS, 1)
        for project, merge, widen, narrow, leaning in zip(self.project, self.merge, self.widen, self.narrow, leanings):
            q, k, v = project(normalise(x)).view(lines, count, 3, self.HEADS, -1).permute(2, 0, 3, 1, 4)
            shares = (q @ k.transpose(2, 3) * q.shape[-1] ** -0.5 + leaning).softmax(-1)
            x = x + merge(torch.cat([(shares @ v).transpose(1, 2).flatten(2), (shares.transpose(1, 2) @ edges).flatten(2)], -1))
            x = x + narrow(F.relu(widen(normalise(x))))
        x = normalise(x)
        links = self.link(F.relu(self.between(edges) + self.child(x)[:, :, None] + self.parent(x)[:, None]))
        return self.label(x) + shapes[..., :LABELS].clamp(min=-12), self.facts(x), links

    def stored(self):
        layers = [(name, layer) for name, layer in self.named_modules() if isinstance(layer, nn.Linear)]
        return {name: store(layer, name in ("place", "pair")) for name, layer in layers}


def store(layer, takes_bytes):
    weights = layer.weight.detach().numpy() / (ONE if takes_bytes else 1)
    scales = np.abs(weights).max(1) / 127 + 1e-12
    levels = (np.rint(weights / scales[:, None]) + 128).astype(np.uint8)
    short = lambda values: [float(f"{value:.4g}") for value in values]
    return {"weights": base64.b64encode(levels.T.tobytes()).decode(), "scales": short(scales), "biases": short(layer.bias.tolist())}


def load_perceptron(path):
    layers = []
    for layer in json.load(open(path)).values():
        levels = np.frombuffer(base64.b64decode(layer["weights"]), np.uint8).reshape(-1, len(layer["scales"]))
        layers.append(((torch.tensor(levels) - 128.0) * torch.tensor(layer["scales"]), torch.tensor(layer["biases"])))

    def run(x):
        for weights, biases in layers[:-1]:
            x = F.relu(x @ weights + biases)
        return x @ layers[-1][0] + layers[-1][1]

    return run


def fit(model, batches, loss_of):
    """Muon for the hidden matrices, which learns in fewer passes than AdamW, and AdamW for the rest."""
    is_hidden = lambda weights: weights.ndim == 2 and min(weights.shape) >= 48
    rate = job["rate"]
    optimisers = [
        Muon([weights for weights in model.parameters() if is_hidden(weights)], rate),
        torch.optim.AdamW([weights for weights in model.parameters() if not is_hidden(weights)], rate, (0.9, 0.98), weight_decay=0.01),
    ]
    steps, step, recent = job["passes"] * len(batches()), 0, 0
    for _ in range(job["passes"]):
        for batch in batches():
            model.zero_grad()
            loss = loss_of(batch)
            loss.backward()
            nn.utils.clip_grad_norm_(model.parameters(), 1)
            for optimiser in optimisers:
                optimiser.param_groups[0]["lr"] = rate * min((step + 1) / 100, 1, 1.4 * (1 - step / steps))
                optimiser.step()
            step, recent = step + 1, 0.99 * recent + 0.01 * loss.item()
            if step % (steps // 10) == 0:
                print(f"{job['network']}: step {step} of {steps}, loss {recent:.4f}", flush=True)
    json.dump(model.eval().stored(), open(job["out"], "w"), separators=(",", ":"))


class Muon(torch.optim.Optimizer):
    """PyTorch's own works in bfloat16, which most processors only emulate."""

    def __init__(self, parameters, rate):
        super().__init__(parameters, {"lr": rate})

    @torch.no_grad()
    def step(self):
        rate = self.param_groups[0]["lr"]
        for weights in self.param_groups[0]["params"]:
            momentum = self.state[weights].setdefault("momentum", torch.zeros_like(weights)).lerp_(weights.grad, 0.05)
            x = weights.grad.lerp(momentum, 0.95)
            is_tall = x.shape[0] > x.shape[1]
            x = (x.T if is_tall else x) / (x.norm() + 1e-7)
            for _ in range(4):
                square = x @ x.T
                x = torch.addmm(x, torch.addmm(square, square, square, beta=-4.775, alpha=2.0315), x, beta=3.4445)
            weights.mul_(1 - 0.05 * rate).sub_(x.T if is_tall else x, alpha=0.2 * rate * max(weights.shape) ** 0.5)


def chunks(count, size):
    return np.array_split(dice.permutation(count), max(1, round(count / size)))


def fit_perceptron(inputs, outputs, dropout, loss_of):
    rows = torch.from_numpy(np.concatenate([np.fromfile(path, np.int8) for path in job["examples"]]).reshape(-1, inputs + 1))
    model = Perceptron([inputs, *job["widths"], outputs], dropout)

    def loss_of_batch(batch):
        picked = rows[batch]
        return loss_of(model(picked[:, :-1] / ONE), picked[:, -1].view(torch.uint8))

    fit(model, lambda: chunks(len(rows), job["batch"]), loss_of_batch)


def read_lines():
    """The lines by their number of candidates, with each candidate's shape already scored."""
    shape, pair = job["shapeFeatures"], job["pairFeatures"]
    own = shape + job["placeFeatures"] + 4
    score_shapes, by_count = load_perceptron(job["shapeWeights"]), {}
    for path in job["examples"]:
        data, at, found = np.fromfile(path, np.int8), 0, {}
        while at < len(data):
            count = int(data[at])
            size = 2 + count * own + count * count * pair
            found.setdefault(count, []).append(data[at : at + size])
            at += size
        for count, lines in found.items():
            lines = torch.from_numpy(np.stack(lines))
            groups = lines[:, 2 : 2 + count * own].view(-1, count, own)
            shapes = torch.cat([score_shapes(part[..., :shape].float()).half() for part in groups.split(256)])
            pairs = lines[:, 2 + count * own :].view(-1, count, count, pair)
            parts = shapes, groups[..., shape:-4], pairs, groups[..., -4:].view(torch.uint8), lines[:, 1]
            by_count.setdefault(count, []).append([part.clone() for part in parts])
    return {count: [torch.cat(parts) for parts in zip(*by_count.pop(count))] for count in list(by_count)}


def fit_layout():
    lines, model = read_lines(), Layout(*job["widths"])

    def batches():
        parts = [(count, part) for count, own in lines.items() for part in chunks(len(own[0]), job["batch"] / 2 / count)]
        order = dice.permutation(len(parts))
        return [[parts[a], parts[b]] for a, b in zip(order[::2], order[1::2])]

    def loss_of_lines(count, picked):
        shapes, places, pairs, truth, kind = (part[picked] for part in lines[count])
        # The shape network has seen these writers. Noise stands in for its doubt about new ones.
        doubt = torch.rand(len(picked), count, 1) ** 3
        shapes = shapes.float() * (1 - 0.5 * doubt) + torch.randn(shapes.shape) * (0.5 + 1.2 * doubt)
        shapes = shapes.log_softmax(-1)
        labels, facts, links = model(shapes, places / ONE, pairs / ONE)
        label, parent, place, spaced = truth.long().unbind(-1)
        whole = label < LABELS
        itself = torch.eye(count, dtype=torch.bool)[None, :, :, None]
        links = links.masked_fill(~whole[:, None, :, None] | itself, -1e4)
        links = torch.where(itself & (torch.arange(4) == 0), facts[:, :, 2, None, None], links)
        return (
            F.cross_entropy(labels[whole], label[whole], reduction="sum")
            + F.cross_entropy(links.flatten(2)[whole], (4 * parent + place)[whole], reduction="sum")
            + F.binary_cross_entropy_with_logits(facts[..., 0], whole.float(), reduction="sum")
            + 0.3 * F.binary_cross_entropy_with_logits(facts[..., 1][whole], spaced[whole].float(), reduction="sum")
            + 0.2 * F.cross_entropy(facts[..., 3:][whole], kind.long()[:, None].expand(-1, count)[whole], reduction="sum")
        )

    fit(model, batches, lambda batch: sum(loss_of_lines(*part) for part in batch) / job["batch"])


if job["network"] == "grouping":
    fit_perceptron(job["groupFeatures"], 1, 0, lambda scores, whole: F.binary_cross_entropy_with_logits(scores[:, 0], whole.float()))
elif job["network"] == "shapes":
    fit_perceptron(job["shapeFeatures"], LABELS + 1, 0.1, lambda scores, label: F.cross_entropy(scores, label.long(), label_smoothing=0.02))
else:
    fit_layout()
