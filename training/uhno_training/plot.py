"""Plot recall against false detections, from the JSON of `npm run evaluate -- --sweep`."""

import argparse
import json
from pathlib import Path

from matplotlib.figure import Figure

LINES = {
    "ami-table/en": ("Microphone on the table", "#d9412b"),
    "ami-headset/en": ("Close microphone", "#1f5fa8"),
}
LABELLED_SENSITIVITIES = (0, 50, 100)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("evaluation", type=Path)
    parser.add_argument("image", type=Path)
    arguments = parser.parse_args()

    rows = json.loads(arguments.evaluation.read_text())["rows"]
    figure = Figure(figsize=(7, 4.2), layout="constrained")
    axes = figure.subplots()
    for row_name, (label, colour) in LINES.items():
        points = {
            row["metrics"]["sensitivity"]: (
                row["metrics"]["falsePerMinute"],
                row["metrics"]["recall"],
            )
            for row in rows
            if row["section"] == "sweep" and row["name"].startswith(row_name)
        }
        axes.plot(*zip(*points.values(), strict=True), ".-", color=colour, label=label)
        for sensitivity in LABELLED_SENSITIVITIES:
            axes.annotate(
                str(sensitivity),
                points[sensitivity],
                ha="center",
                va="center",
                color="white",
                fontsize=8,
                bbox={"boxstyle": "round", "color": colour},
            )
    axes.set_title("English model, sensitivity 0 to 100")
    axes.set(xlabel="False detections a minute", ylabel="Recall")
    axes.spines[["top", "right"]].set_visible(False)
    axes.grid(alpha=0.25)
    axes.legend(loc="lower right", frameon=False)
    figure.savefig(arguments.image, dpi=130)


if __name__ == "__main__":
    main()
