// Runs each model once and prints one result a line, for scripts/check-arm.ts.
#include "language/LanguageModel.hpp"
#include "speech/SpeechDetector.hpp"
#include "speech/SpeechModel.hpp"
#include "support/Backends.hpp"

#include <iostream>
#include <numeric>

int main(int argumentCount, char** arguments) {
  using namespace sayleaf;
  if (argumentCount != 4) {
    std::cerr << "Usage: run-models AUDIO SPEECH_MODEL LANGUAGE_MODEL\n";
    return 2;
  }
  const EngineOptions options{.threadCount = 2, .useGpu = false, .conserveMemory = false};
  const CallContext call{std::make_shared<CancellationFlag>(false), [](double) {}};
  const SampleRange range{0, kMaxWindowSize};
  const auto reader = openAudioReader(arguments[1], 30);

  const std::vector<double> probabilities = detectSpeech(*reader, range);
  const DecodingOptions decoding{
      .language = "auto", .beamSize = 1, .audioContextSize = 1500, .maxTokenCount = 200};
  const Transcript transcript = SpeechModel(arguments[2], options)
                                    .transcribeWindow(reader->readSamples(range), decoding, call);
  const GenerationRequest request{.maxTokenCount = 20, .repetitionPenalty = 1};
  const GenerationResult response =
      LanguageModel(arguments[3], options).generateText(request, call, [](const std::string&) {});

  std::cout << selectCpuVariant() << '\n'
            << std::accumulate(probabilities.begin(), probabilities.end(), 0.0) << '\n'
            << transcript.segments.at(0).averageLogProbability << '\n'
            << response.text << '\n';
  for (const Segment& segment : transcript.segments) {
    std::cout << segment.text;
  }
}
